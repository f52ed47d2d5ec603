import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RecyclingList } from './RecyclingList';

function LetterList({ letters }) {
  return <RecyclingList data={letters} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getLayoutHandler(element) {
  return element.props.onLayout ?? getLayoutHandler(element.parent);
}

it("ignores a removed row's late layout event", () => {
  render(<LetterList letters={['a', 'b', 'c']} />);
  const handleLayout = getLayoutHandler(screen.getByText('c'));
  screen.rerender(<LetterList letters={['a']} />);

  expect(() => handleLayout({ nativeEvent: { layout: { width: 400, height: 50 } } })).not.toThrow();
});
