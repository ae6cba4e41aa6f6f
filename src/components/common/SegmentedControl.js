import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

const VARIANTS = {
  field: {
    trackClasses: 'rounded-button border-border bg-surface',
    segmentClasses: 'flex-1',
    labelClasses: 'rounded-[10px] p-0.5',
    selectedFill: 'primary',
    selectedColor: 'onPrimary',
    color: 'muted',
  },
  header: {
    trackClasses: 'rounded-full border-headerRule bg-headerControl',
    segmentClasses: '',
    labelClasses: 'rounded-full px-3',
    selectedFill: 'onPrimary',
    selectedColor: 'headerEnd',
    color: 'onPrimary',
  },
};

/** `labels` maps each value to its label, in display order. `captions` adds a second line. */
export default function SegmentedControl({
  label,
  labels,
  captions,
  value,
  onChange,
  variant = 'field',
}) {
  const { tw } = useTheme();
  const { trackClasses, segmentClasses, labelClasses, selectedFill, selectedColor, color } =
    VARIANTS[variant];
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row border ${trackClasses}`}>
      {Object.entries(labels).map(([segmentValue, segmentLabel]) => {
        const isSelected = segmentValue === value;
        const segmentColor = isSelected ? selectedColor : color;
        return (
          <Touchable
            key={segmentValue}
            role="radio"
            aria-label={segmentLabel}
            aria-checked={isSelected}
            onPress={() => onChange(segmentValue)}
            style={tw`p-[3px] ${segmentClasses}`}
          >
            <View
              style={tw.style(
                'grow justify-center',
                labelClasses,
                isSelected && `bg-${selectedFill}`,
              )}
            >
              <AppText
                variant={isSelected ? 'strong' : 'body'}
                color={segmentColor}
                isCompact
                style={tw`text-center`}
              >
                {segmentLabel}
              </AppText>
              {captions && (
                <AppText
                  variant="small"
                  color={segmentColor}
                  isCompact
                  style={tw`pb-1 text-center`}
                >
                  {captions[segmentValue]}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
