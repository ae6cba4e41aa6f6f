import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { TextInput, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { COMPACT_MAX_SCALE, TEXT_VARIANTS } from '../../theme/typography';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import HeaderBar from '../layout/HeaderBar';

/** The input is uncontrolled: on iOS, writing `value` back can end a Japanese composition. */
export default function SearchHeader({ hasQuery, autoFocus, onChangeQuery }) {
  const { tw, colors } = useTheme();
  const navigation = useNavigation();
  const inputRef = useRef(null);

  function clearQuery() {
    inputRef.current.clear();
    inputRef.current.focus();
    onChangeQuery('');
  }

  return (
    <HeaderBar style={tw`gap-0.5 pl-1.5`}>
      <IconButton
        icon="arrow-back"
        label="Back"
        color="onPrimary"
        size={24}
        onPress={() => navigation.goBack()}
      />
      <View style={tw`flex-1 flex-row items-center rounded-field bg-surface pl-3`}>
        <Icon name="search-outline" color="muted" />
        <TextInput
          ref={inputRef}
          aria-label="Search"
          placeholder="Search records"
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={COMPACT_MAX_SCALE}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoComplete="off"
          returnKeyType="search"
          onChangeText={onChangeQuery}
          style={[TEXT_VARIANTS.input.style, tw`min-h-11 min-w-0 flex-1 px-2 py-0 text-text`]}
        />
        {hasQuery && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="muted"
            size={20}
            onPress={clearQuery}
          />
        )}
      </View>
    </HeaderBar>
  );
}
