import { Column } from '../Layout';
import { Text } from '../Text';

/** A control's label above it, and its error or hint below. */
export function Field({ label, error, hint, style, children }) {
  return (
    <Column gap="xs" style={style}>
      {label ? (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="label" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
