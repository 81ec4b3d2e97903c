import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/theme';

/** A "more" button that opens a sheet. `options` are ListRow props; falsy ones are left out. */
export function OptionsMenu({ title, options }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option) {
    setIsOpen(false);
    option.onPress();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="textMuted"
        label={title}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <BottomSheet title={title} onDismiss={() => setIsOpen(false)}>
          <ListCard>
            {options.filter(Boolean).map((option) => (
              <ListRow
                key={option.title}
                aria-label={option.title}
                {...option}
                onPress={() => selectOption(option)}
              />
            ))}
          </ListCard>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: 'auto', marginRight: -SPACING.sm },
});
