import { ChoiceRow } from '../ui/rows.js';
import { Section } from '../ui/Section.js';

const FLOW_UNITS = [
  { value: 'cfs', title: 'CFS' },
  { value: 'cms', title: 'm³/s' },
];

const HEIGHT_UNITS = [
  { value: 'ft', title: 'ft' },
  { value: 'm', title: 'm' },
];

export function UnitSettings({ units, onChange }) {
  return (
    <Section title="Units">
      <ChoiceRow
        title="Flow"
        options={FLOW_UNITS}
        value={units.flowUnit}
        onChange={(flowUnit) => onChange({ flowUnit })}
      />
      <ChoiceRow
        title="Gage height"
        detail="Also distance and weather"
        options={HEIGHT_UNITS}
        value={units.heightUnit}
        onChange={(heightUnit) => onChange({ heightUnit })}
      />
    </Section>
  );
}
