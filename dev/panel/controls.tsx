import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Controls } from '@/dev/standIns/controlStore';
import { controlStore } from '@/dev/standIns/controlStore';

interface ControlProps<Name> {
  label: string;
  name: Name;
}

export function SelectControl<Name extends keyof Controls>({
  label,
  name,
  options,
}: ControlProps<Name> & { options: Controls[Name][] }): ReactNode {
  const value = useStore(controlStore, (controls) => controls[name]);
  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={(event) => controlStore.setState({ [name]: options[event.target.selectedIndex] })}
      >
        {options.map(String).map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function CheckboxControl({ label, name }: ControlProps<keyof Controls>): ReactNode {
  const isChecked = useStore(controlStore, (controls) => controls[name] === true);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={() => controlStore.setState({ [name]: !isChecked })}
      />
    </label>
  );
}
