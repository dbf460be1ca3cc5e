import type {AccessibilityProps} from 'react-native';

/** Lets a screen reader activate a control that answers to touch-down and has no `onPress`. */
export function getActivationProps(onActivate: () => void): AccessibilityProps {
  return {
    accessibilityActions: [{name: 'activate'}],
    onAccessibilityAction: () => onActivate(),
    onAccessibilityTap: () => onActivate(),
  };
}
