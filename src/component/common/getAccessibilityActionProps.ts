import type { AccessibilityProps } from 'react-native';
import type { DialogContent } from './Dialog';

export type MenuItem = NonNullable<DialogContent['menuItems']>[number];

/** Offers a row's menu items to VoiceOver and TalkBack as custom actions. */
export function getAccessibilityActionProps(
  menuItems: MenuItem[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const enabledItems = menuItems.filter(item => !item.isDisabled);
  return {
    accessibilityActions: enabledItems.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      enabledItems.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
