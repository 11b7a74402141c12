import { useState } from 'react';
import { MINUTE, toIso } from '../../rules/time.js';
import { FONTS } from '../../src/components/ui/fonts.js';
import { RADIUS, useTheme } from '../../src/components/ui/theme.js';

/** "2027-01-07T14:30", in the browser's zone. */
const toInputText = (time) => toIso(time - new Date(time).getTimezoneOffset() * MINUTE).slice(0, 16);

// Typing a year passes through 0002, 0020 and 0202.
const isWhole = (text) => /^[1-9]\d{3}-/.test(text);

export function DateTimeField({ value, onChange, maximum, label }) {
  const theme = useTheme();
  const [halfTyped, setHalfTyped] = useState(null);

  function change({ target: { value: text } }) {
    setHalfTyped(isWhole(text) ? null : text);
    if (isWhole(text)) onChange(new Date(text).getTime());
  }

  return (
    <input
      type="datetime-local"
      aria-label={label}
      required
      value={halfTyped ?? toInputText(value)}
      max={maximum && toInputText(maximum)}
      onChange={change}
      onBlur={() => setHalfTyped(null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 50,
        padding: '12px 14px',
        border: `1px solid ${theme.line}`,
        borderRadius: RADIUS.control,
        outlineColor: theme.accent,
        background: theme.card,
        color: theme.ink,
        colorScheme: theme.isDark ? 'dark' : 'light',
        fontFamily: FONTS.regular,
        fontSize: 16,
      }}
    />
  );
}
