import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button.js';
import { Confirm } from '../ui/Confirm.js';
import { BackHeader } from '../ui/headers.js';
import { IconButton } from '../ui/IconButton.js';
import { Notice } from '../ui/Notice.js';
import { Screen } from '../ui/Screen.js';
import { DeleteEntry } from './DeleteEntry.js';
import { EntryFields } from './EntryFields.js';

const styles = StyleSheet.create({ fields: { gap: 12, paddingTop: 8 }, footer: { flex: 1, gap: 8 } });

/** `form` is what `useEntryForm` gives. Other props go to the fields. */
export function EntryForm({ entry, isNew, form, isOwnReport, onOpenGauge, ...fieldProps }) {
  const { draft, guard } = form;
  const header = (
    <BackHeader title={isNew ? 'New entry' : 'Edit entry'} onBack={guard.goBack}>
      {!isNew && draft.siteId && (
        <IconButton icon="analytics-outline" label="Open this gauge" onPress={() => onOpenGauge(draft)} />
      )}
      {!isNew && (
        <DeleteEntry entry={entry} isOwnReport={isOwnReport} now={fieldProps.now} onDelete={form.remove} />
      )}
    </BackHeader>
  );
  const footer = (
    <View style={styles.footer}>
      {form.failure && <Notice message={form.failure} />}
      <Button title="Save" busy={form.busy} onPress={form.save} />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.fields}>
        <EntryFields entry={entry} form={form} {...fieldProps} />
      </View>
      {guard.asking && (
        <Confirm
          title={isNew ? 'Discard this entry?' : 'Discard your changes?'}
          message="What you entered hasn’t been saved."
          confirmTitle="Discard"
          cancelTitle="Keep editing"
          onConfirm={guard.discard}
          onCancel={guard.stay}
        />
      )}
    </Screen>
  );
}
