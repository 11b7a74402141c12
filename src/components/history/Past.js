import { ActivityIndicator } from 'react-native';
import { ActionRow, InfoRow } from '../ui/rows.js';
import { useTheme } from '../ui/theme.js';
import { HighestFloods } from './HighestFloods.js';
import { WhenItRuns } from './WhenItRuns.js';

const TITLE = 'When it runs, and its highest floods';

const isShown = ({ record: { data }, floods, isOpen }) =>
  isOpen && Boolean(data) && (data.start !== null || floods.length > 0);

/** The row that stands for `Past` while that is folded, or has nothing to show. */
export function PastRow({ record, floods, isOpen, onOpen }) {
  const { accent } = useTheme();
  if (isShown({ record, floods, isOpen })) return null;
  if (!isOpen) return <ActionRow icon="calendar-outline" title={TITLE} onPress={onOpen} />;
  if (record.status === 'error') {
    return (
      <ActionRow
        icon="refresh-outline"
        title="Its past couldn’t be loaded. Retry"
        onPress={() => record.refresh()}
      />
    );
  }
  return record.status === 'loading' ? (
    <InfoRow icon="calendar-outline" title={TITLE}>
      <ActivityIndicator color={accent} aria-label="Loading its past" />
    </InfoRow>
  ) : (
    <InfoRow icon="calendar-outline" title="No long record is published for this gauge" />
  );
}

/** A gauge's seasons and greatest floods, once it `isOpen`. */
export function Past({ record, floods, isOpen, ...view }) {
  if (!isShown({ record, floods, isOpen })) return null;
  const history = record.data;
  return (
    <>
      {history.start !== null && <WhenItRuns {...view} history={history} />}
      <HighestFloods floods={floods} units={view.units} />
    </>
  );
}
