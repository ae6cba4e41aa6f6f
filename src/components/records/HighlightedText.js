import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';

/** The `segments` of splitByMatches, inside a text. A match has the bold `variant` as well as a fill. */
export default function HighlightedText({ segments, variant }) {
  const { tw } = useTheme();
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <AppText key={index} variant={variant} style={tw`bg-highlight`}>
        {text}
      </AppText>
    ) : (
      text
    ),
  );
}
