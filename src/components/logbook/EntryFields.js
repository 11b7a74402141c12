import { weatherAfter } from '../../../rules/logbook/draft.js';
import { mayBeShared, NOTE_LIMIT, noteLength } from '../../../rules/logbook/entry.js';
import { sameClockTime, zoneLabelOf, zoneOf } from '../../../rules/logbook/zones.js';
import { toIso } from '../../../rules/time.js';
import { formatNumber } from '../../../rules/units.js';
import { DataBanner } from '../gauges/DataBanner.js';
import { WeatherLine } from '../reports/WeatherLine.js';
import { Button } from '../ui/Button.js';
import { SectionHeader } from '../ui/headers.js';
import { Field, TextField } from '../ui/TextField.js';
import { useTheme } from '../ui/theme.js';
import { WordPicker } from '../words/WordPicker.js';
import { GaugeField } from './GaugeField.js';
import { PostedReport } from './PostedReport.js';
import { Snapshot } from './Snapshot.js';
import { RatingField } from './Stars.js';

/** The system's picker knows only the phone's zone, so it is handed the times that read the same there. */
function TimeField({ draft, latest, error, DateTimeField, onChange }) {
  const zone = zoneOf(draft);
  const zoneLabel = zoneLabelOf(draft);
  return (
    <Field label="Date and time" aside={zoneLabel && `At the gauge (${zoneLabel})`} error={error}>
      <DateTimeField
        label="Date and time"
        value={sameClockTime(Date.parse(draft.at), { from: zone })}
        maximum={sameClockTime(latest, { from: zone })}
        colors={useTheme()}
        Button={Button}
        onChange={(time) => onChange({ at: toIso(sameClockTime(time, { to: zone })) })}
      />
    </Field>
  );
}

export function EntryFields({ entry, form, units, now, notice, DateTimeField, renderPicker }) {
  const { draft, problems, change } = form;
  const isPosted = mayBeShared(entry);
  const weather = weatherAfter(entry, draft);
  return (
    <>
      {isPosted ? (
        <PostedReport entry={entry} now={now} />
      ) : (
        <>
          <GaugeField draft={draft} onChange={change} renderPicker={renderPicker} />
          <TimeField
            draft={draft}
            latest={Math.max(now, Date.parse(entry.at))}
            error={problems.at}
            DateTimeField={DateTimeField}
            onChange={change}
          />
        </>
      )}
      {draft.siteId && !problems.at && <Snapshot {...form.reading} units={units} />}
      {draft.siteId && <DataBanner notice={notice} />}
      {weather && <WeatherLine weather={weather} units={units} />}
      <RatingField rating={draft.rating} onChange={(rating) => change({ rating })} />
      {/* No maxLength, which would cut pasted text without a word. */}
      <TextField
        label="Note"
        multiline
        placeholder="How was it?"
        value={draft.note}
        onChangeText={(note) => change({ note })}
        aside={`${formatNumber(noteLength(draft.note))} / ${formatNumber(NOTE_LIMIT)}`}
        error={problems.note}
      />
      {!isPosted && (
        <>
          <SectionHeader title="The water" aside="Never shared" />
          <WordPicker words={draft.words} onChange={(words) => change({ words })} />
        </>
      )}
    </>
  );
}
