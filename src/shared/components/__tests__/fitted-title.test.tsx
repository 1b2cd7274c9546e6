import { FittedTitle } from '@shared/components';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, type TextStyle } from 'react-native';

function measureFontSize(title: string, width: number) {
  render(<FittedTitle title={title} maxFontSize={44} />);
  fireEvent(screen.getByRole('heading'), 'layout', { nativeEvent: { layout: { width } } });
  return StyleSheet.flatten(screen.getByRole('heading').props.style as TextStyle).fontSize;
}

it('keeps the full size when every word fits', () => {
  expect(measureFontSize('Hit and Move', 240)).toBe(44);
});

it('shrinks for a word that is wider than the line', () => {
  expect(measureFontSize('The Counterpuncher', 240)).toBeLessThan(44);
});
