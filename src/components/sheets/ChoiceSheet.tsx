import { useRef } from 'react';
import { Platform, View } from 'react-native';
import { MenuRow, type MenuRowProps } from '../rows/MenuRow';
import { Sheet } from './Sheet';

interface ChoiceSheetProps {
  title: string;
  visible: boolean;
  choices: (MenuRowProps | false)[];
  onClose(): void;
}

export function ChoiceSheet({ choices, ...sheet }: ChoiceSheetProps) {
  const chosen = useRef<() => void>(null);

  function act() {
    chosen.current?.();
    chosen.current = null;
  }

  function choose({ onPress }: MenuRowProps) {
    chosen.current = onPress;
    sheet.onClose();
    // iOS presents no picker or second sheet until this one has gone.
    if (Platform.OS !== 'ios') {
      act();
    }
  }

  return (
    <Sheet {...sheet} onGone={act}>
      <View>
        {choices.map(
          (choice, index) =>
            choice && (
              <MenuRow key={index} {...choice} onPress={() => choose(choice)} />
            ),
        )}
      </View>
    </Sheet>
  );
}
