import { type ReactNode, useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLaunched } from '../../contexts/launched';
import {
  makeStyles,
  RADIUS,
  SHEET_WIDTH,
  SPACE,
  usePalette,
} from '../../theme';
import { RoundButton } from '../ui/Button';
import { Type } from '../ui/Type';
import { TapShield } from './TapShield';
import { Toasts } from './Toasts';

export interface SheetControl {
  isOpen: boolean;
  onClose(): void;
}

interface Props extends SheetControl {
  title: string;
  subtitle?: string;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** For content that scrolls itself: the height that it would like. */
  listHeight?: number;
  /** While true, a stray tap outside does not close the sheet. */
  holdsTyping?: boolean;
  children: ReactNode;
}

const SLIDE_MS = 200;

/** Holds the screen from when it is free until the sheet has slid away. */
function useTurn(isOpen: boolean) {
  const { sheetTurns } = useLaunched();
  const [stage, setStage] = useState<'away' | 'waiting' | 'shown'>('away');
  const isWanted = useRef(isOpen);
  const isInLine = stage !== 'away';
  if (isOpen && !isInLine) {
    setStage('waiting');
  }
  useEffect(() => {
    isWanted.current = isOpen;
  }, [isOpen]);
  useEffect(() => {
    if (isInLine) {
      return sheetTurns.take(() =>
        setStage(isWanted.current ? 'shown' : 'away'),
      );
    }
  }, [isInLine, sheetTurns]);
  return {
    hasTurn: stage === 'shown',
    endTurn: () => setStage(isWanted.current ? 'shown' : 'away'),
  };
}

/** Its content is mounted only while it shows, so each opening starts fresh. */
export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  footer,
  listHeight,
  holdsTyping,
  children,
}: Props) {
  const styles = useStyles();
  const { scrim } = usePalette();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { hasTurn, endTurn } = useTurn(isOpen);
  if (!hasTurn) {
    return null;
  }
  return (
    <Modal
      aria-label={title}
      isVisible={isOpen}
      onBackdropPress={holdsTyping ? Keyboard.dismiss : onClose}
      onBackButtonPress={onClose}
      onModalHide={endTurn}
      backdropColor={scrim}
      backdropOpacity={1}
      animationInTiming={SLIDE_MS}
      animationOutTiming={SLIDE_MS}
      backdropTransitionInTiming={SLIDE_MS}
      backdropTransitionOutTiming={SLIDE_MS}
      deviceWidth={window.width}
      deviceHeight={window.height}
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.room, { paddingTop: insets.top + SPACE.xxl }]}
      >
        <GestureHandlerRootView
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + SPACE.l },
            !isOpen && styles.leaving,
          ]}
        >
          <View style={styles.handle} />
          <View style={styles.head}>
            <View style={styles.titles}>
              <Type role="heading" variant="sheet" numberOfLines={2}>
                {title}
              </Type>
              {subtitle ? (
                <Type variant="control" tone="softInk" numberOfLines={2}>
                  {subtitle}
                </Type>
              ) : null}
            </View>
            <RoundButton
              testID="sheet-close"
              label="Close"
              icon="close"
              onPress={onClose}
            />
          </View>
          {listHeight === undefined ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.body}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.content, { height: listHeight }]}>
              {children}
            </View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      {isOpen && <Toasts />}
      <TapShield />
    </Modal>
  );
}

const useStyles = makeStyles(palette => ({
  modal: { margin: 0 },
  room: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SHEET_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.edge,
    backgroundColor: palette.surface,
  },
  leaving: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.m,
    borderRadius: RADIUS.full,
    backgroundColor: palette.edge,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.s,
  },
  titles: { flex: 1, gap: 2 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { paddingHorizontal: SPACE.xxl },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.m,
    paddingHorizontal: SPACE.xxl,
    paddingTop: SPACE.l,
  },
}));
