import type { FocusEvent, KeyboardEvent, MouseEvent } from 'react';

/** react-native-web handles the space key only for the button role. */
export function getSpaceKeyProps(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** react-native-web selects after a timer, which on a busy page selects the first typed digit. */
export function getSelectOnFocusProps(onFocus: () => void): object {
  return {
    onFocus({ target: input }: FocusEvent<HTMLInputElement>) {
      const textAtFocus = input.value;
      input.select();
      // Safari clears the selection when the tap ends.
      setTimeout(() => {
        if (input === document.activeElement && input.value === textAtFocus) input.select();
      });
      onFocus();
    },
  };
}

/** The browser counts repeated clicks itself. A key press has a count of 0. */
export function isSecondTap(event: MouseEvent): boolean {
  return event.detail > 1;
}
