import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { Icon, type IconName } from '../../../src/shared/components/Icon';
import './controls.css';

// The control panel is part of the desktop page, so its controls are HTML elements.

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SwitchProps {
  label: string;
  icon: IconName;
  isInitiallyOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, icon, isInitiallyOn, onChange }: SwitchProps): ReactElement {
  return (
    <label className="row">
      <Icon name={icon} size={20} color="secondary" />
      <span className="row-label">{label}</span>
      <input
        type="checkbox"
        role="switch"
        defaultChecked={isInitiallyOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SegmentedControlProps<Value> {
  label: string;
  /** The values by their labels. The first is selected at the start. */
  options: Record<string, Value>;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <div className="row" role="radiogroup" aria-label={label}>
      <span className="row-label">{label}</span>
      <div className="segments">
        {Object.entries(options).map(([optionLabel, value], index) => (
          <label key={optionLabel}>
            <input
              type="radio"
              name={label}
              defaultChecked={index === 0}
              onChange={() => onChange(value)}
            />
            {optionLabel}
          </label>
        ))}
      </div>
    </div>
  );
}

interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Slider({ label, valueText, onChange, ...rangeProps }: SliderProps): ReactElement {
  const inputId = useId();
  return (
    <div className="row slider">
      <label htmlFor={inputId}>{label}</label>
      <input
        {...rangeProps}
        id={inputId}
        type="range"
        aria-valuetext={valueText}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
      <span>{valueText}</span>
    </div>
  );
}

/** Shows `text`, and copies it when clicked. */
export function CopyButton({ text }: { text: string }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <button
      className="copy-button"
      aria-label={`Copy ${text}`}
      // Only the window that has the focus may write to the clipboard.
      onClick={() =>
        void window.parent.navigator.clipboard.writeText(text).then(() => setIsCopied(true))
      }
      onBlur={() => setIsCopied(false)}
    >
      <span>{text}</span>
      <Icon name={isCopied ? 'check' : 'content-copy'} size={16} color="secondary" />
    </button>
  );
}
