/** A Tag's props for each verdict on the user's range. */
export const VERDICT_TAGS = {
  within: { title: 'In your range', icon: 'checkmark', tone: 'accent' },
  above: { title: 'Above your range', icon: 'arrow-up', tone: 'notice' },
  below: { title: 'Below your range', icon: 'arrow-down', tone: 'muted' },
};
