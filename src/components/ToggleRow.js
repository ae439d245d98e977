import { Row } from './Row.js';
import { Toggle } from './Toggle.js';

export function ToggleRow({ label, value, onChange, ...rowProps }) {
  const toggle = <Toggle label={label} value={value} onChange={onChange} />;
  return <Row label={label} trailing={toggle} {...rowProps} />;
}
