import { ActivityIndicator } from 'react-native';
import { IconLine } from '../detail/IconLine.js';
import { ActionRow } from '../settings/SettingsGroup.js';
import { Section } from '../ui/Section.js';
import { useTheme } from '../ui/theme.js';
import { HighestFloods } from './HighestFloods.js';
import { WhenItRuns } from './WhenItRuns.js';

const TITLE = 'When it runs, and its highest floods';

function Folded({ record, isOpen, onOpen }) {
  const { accent } = useTheme();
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
    <IconLine icon="calendar-outline" title={TITLE}>
      <ActivityIndicator color={accent} aria-label="Loading its past" />
    </IconLine>
  ) : (
    <IconLine icon="calendar-outline" title="No long record is published for this gauge" />
  );
}

/** A gauge's seasons and greatest floods, folded into one line until `isOpen`. */
export function Past({ record, floods, isOpen, onOpen, ...view }) {
  const history = record.data;
  if (!isOpen || !history || (history.start === null && floods.length === 0)) {
    return (
      <Section>
        <Folded record={record} isOpen={isOpen} onOpen={onOpen} />
      </Section>
    );
  }
  return (
    <>
      {history.start !== null && <WhenItRuns {...view} history={history} />}
      <HighestFloods floods={floods} units={view.units} />
    </>
  );
}
