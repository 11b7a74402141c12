export function Section({ title, note, problem, children }) {
  return (
    <fieldset>
      <legend>{title}</legend>
      <div className="dev-card">{children}</div>
      {note && <p role="status">{note}</p>}
      {problem && <p role="alert">{problem}</p>}
    </fieldset>
  );
}

export function Switch({ label, on, disabled, onChange }) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={on}
        disabled={disabled}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

export function Choice({ group, label, chosen, onChoose }) {
  return (
    <label>
      {label}
      <input type="radio" name={group} checked={chosen} onChange={onChoose} />
    </label>
  );
}
