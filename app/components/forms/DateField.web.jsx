import { CORNER, GAP } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { usePalette } from '../../context/Appearance';
import { Field } from './Field';

export function DateField({ label, value, max, error, onChange }) {
  const palette = usePalette();
  const box = {
    ...TYPE.body,
    lineHeight: 'normal',
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 48,
    paddingInline: GAP.medium,
    borderRadius: CORNER.panel,
    border: `1px solid ${error ? palette.red.text : palette.border}`,
    color: value ? palette.ink : palette.muted,
    background: palette.panel,
  };
  return (
    <Field label={label} error={error}>
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        max={max}
        style={box}
        onChange={({ target }) => onChange(target.value || null)}
      />
    </Field>
  );
}
