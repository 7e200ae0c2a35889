import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';

import { THEME_COLORS } from '@/lib/theme/colors';
import { RADIUS, SPACE } from '@/lib/theme/metrics';

import type { DevControls } from '../dev-controls';
import { DevMenuScreen } from './dev-menu-screen';

const styles = StyleSheet.create({
  // The button is as wide as the page gutter, so it covers no control.
  button: {
    position: 'absolute',
    top: '62%',
    right: 0,
    width: SPACE.lg,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.md,
    borderBottomLeftRadius: RADIUS.md,
    backgroundColor: THEME_COLORS.dark.control,
  },
  label: {
    width: 40,
    fontSize: 10,
    textAlign: 'center',
    color: THEME_COLORS.dark.text,
    transform: [{ rotate: '-90deg' }],
  },
});

interface DevMenuProps {
  controls: DevControls;
  children: ReactNode;
}

export function DevMenu({ controls, children }: DevMenuProps): ReactElement {
  const { isOpen, hasButton } = useStore(controls.menuStore);
  return (
    <>
      {children}
      {hasButton && (
        <Pressable
          role="button"
          aria-label="Dev menu"
          style={styles.button}
          onPress={() => controls.setMenuOpen(true)}
        >
          <Text allowFontScaling={false} style={styles.label}>
            DEV
          </Text>
        </Pressable>
      )}
      <Modal visible={isOpen} onRequestClose={() => controls.setMenuOpen(false)}>
        <DevMenuScreen controls={controls} />
      </Modal>
    </>
  );
}
