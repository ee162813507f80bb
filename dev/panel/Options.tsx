import type { ReactElement } from 'react';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Options<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        defaultValue={value}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
