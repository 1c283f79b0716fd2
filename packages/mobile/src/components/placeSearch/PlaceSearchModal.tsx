// The place search as a full-screen modal.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { Modal } from 'react-native';
import { useModalKeyboard } from '../../hooks/common/useModalKeyboard';
import { Screen } from '../common';
import { IsInSheetContext } from '../common/IsInSheetContext';
import { PlaceSearch, type PlaceSearchProps } from './PlaceSearch';

interface PlaceSearchModalProps extends PlaceSearchProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

/** The caller hides it in both `onSelect` and `onClose`. */
export function PlaceSearchModal({
  visible,
  title,
  onClose,
  ...searchProps
}: PlaceSearchModalProps) {
  const keyboardProps = useModalKeyboard();
  if (!visible) {
    return null;
  }
  return (
    <Modal
      {...keyboardProps}
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* The modal covers the tab bar, so the screen has to apply the bottom inset itself. */}
      <BottomTabBarHeightContext value={undefined}>
        <Screen title={title} onBack={onClose} scroll={false}>
          <IsInSheetContext value={false}>
            <PlaceSearch {...searchProps} />
          </IsInSheetContext>
        </Screen>
      </BottomTabBarHeightContext>
    </Modal>
  );
}
