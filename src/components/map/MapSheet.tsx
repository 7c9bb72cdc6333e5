import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { layout, Row } from '@/components/ui/Layout';
import { speak } from '@/lib/platform/screen-reader';
import { words } from '@/text/words';
import { radius, size, space } from '@/theme/metrics';
import { usePalette } from '@/theme/palette';

const TALLEST_SHARE = 0.6;
const SLIDE = { duration: 180 };

interface Props {
  title: string;
  onClose(): void;
  /** Gives the top of the sheet each time it has come to rest. */
  onRest?(windowY: number): void;
  /** On a page with no tab bar to keep it clear of the home indicator. */
  pushed?: boolean;
  children: ReactNode;
}

/** A sheet with no backdrop, so that the map above it stays in use. Place it last in the screen's root. */
export function MapSheet({ title, onClose, onRest, pushed, children }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => speak(title), [title]);
  useFocusEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  });
  return (
    <BottomSheet
      enablePanDownToClose
      onClose={onClose}
      onChange={(index, position) => index >= 0 && onRest?.(position)}
      maxDynamicContentSize={height * TALLEST_SHARE}
      animationConfigs={SLIDE}
      backgroundComponent={Backing}
      handleComponent={Grip}
      // By default the whole sheet is one slider to a screen reader, which hides its buttons.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView tabIndex={0}>
        <View
          role="dialog"
          aria-label={title}
          style={[styles.content, { paddingBottom: space.page + (pushed ? bottom : 0) }]}
        >
          <Row style={styles.heading}>
            <AppText variant="dialog" role="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon={X} label={words.close} onPress={onClose} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Backing({ style }: BottomSheetBackgroundProps): ReactElement {
  const { card, outline } = usePalette();
  return <View style={[style, styles.backing, { backgroundColor: card, borderColor: outline }]} />;
}

function Grip(): ReactElement {
  const { neutral } = usePalette();
  return <View style={[styles.grip, { backgroundColor: neutral.fill }]} />;
}

const styles = StyleSheet.create({
  backing: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    pointerEvents: 'none',
  },
  grip: { alignSelf: 'center', width: 36, height: 4, marginTop: space.sm, borderRadius: 2 },
  content: {
    gap: space.tile,
    paddingHorizontal: space.page,
    width: '100%',
    maxWidth: size.pageWidth,
    alignSelf: 'center',
  },
  heading: { marginRight: -space.tile, marginBottom: -space.tile },
});
