import { Icon } from './Icon';
import { Column } from './Layout';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

/** A single choice among `options`, each a `value` and the props of its ListRow. */
export function RadioList({ label, options, value: selectedValue, onChange }) {
  return (
    <Column role="radiogroup" aria-label={label}>
      <ListCard>
        {options.map(({ value, ...rowProps }) => {
          const isSelected = value === selectedValue;
          return (
            <ListRow
              key={value}
              role="radio"
              aria-checked={isSelected}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isSelected ? 'primary' : 'inputBorder'}
                />
              }
              onPress={() => onChange(value)}
              {...rowProps}
            />
          );
        })}
      </ListCard>
    </Column>
  );
}
