import { render, screen } from '@testing-library/react-native';
import { typography } from '@varanda/ui';
import { MoneySentence } from './MoneySentence';

test.each(['R$1,234.50', 'R$\u00a01.234,50', 'R$\u00a01,25\u00a0mi'])(
  '%s is bold, without the full stop after it',
  (amount) => {
    render(<MoneySentence text={`We spent ${amount}.`} />);

    expect(screen.getByText(amount)).toHaveStyle({ fontFamily: typography.subheading.fontFamily });
  },
);
