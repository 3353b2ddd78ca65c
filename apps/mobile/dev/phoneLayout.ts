import { Dimensions } from 'react-native';

/** Reports `preview.fontScale` from localStorage as the system font scale, which browsers lack. */
export function overrideFontScale(): void {
  const fontScale = Number(localStorage.getItem('preview.fontScale') ?? 1);
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
}

/** Makes multiline inputs start at one line and grow with their text, as they do on a phone. */
export function enableGrowingInputs(): void {
  document.head.insertAdjacentHTML('beforeend', '<style>textarea{field-sizing:content}</style>');
}
