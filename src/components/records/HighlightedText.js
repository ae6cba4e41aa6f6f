import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';

/** Shows the `segments` of splitByMatches. A match has the bold `matchVariant` as well as a fill. */
export default function HighlightedText({ segments, matchVariant, ...props }) {
  const { tw } = useTheme();
  return (
    <AppText {...props}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <AppText key={index} variant={matchVariant} style={tw`bg-highlight`}>
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
