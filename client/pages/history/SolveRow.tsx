import { parse } from '@algebra-photo-solver/notation';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { MathText, Prose } from '../../components/math';
import { SwipeRow } from '../../components/SwipeRow';
import { useSolveImage } from '../../components/useSolveImage';
import { useLargeText } from '../../components/useLargeText';
import { deleteWithUndo } from '../../stores/deleteSolves';
import type { Solve } from '../../stores/history';
import { card, colors, sizes, space, type } from '../../theme';
import { fullNote } from '../../utils/solves';
import { spoken } from '../../utils/spoken';
import { dateAndTime } from './days';
import { openingOf } from './opening';

/** A longer problem, or one in words, shows only its start. Solution shows it whole. */
const LONGEST_TYPESET = 80;
const LONGEST_IN_THUMBNAIL = 40;
const THUMBNAIL_TEXT = 11;
/** In a browser, a formula that overflows the thumbnail would otherwise be a tab stop. */
const NO_FOCUS = { inert: true };

export const SolveRow = memo(function SolveRow({ solve }: { solve: Solve }): ReactElement {
  const navigation = useNavigation();
  const stacked = useLargeText();
  const note = fullNote(solve);
  const problem = [spoken(solve.problemText), note].filter(Boolean).join(', ');
  const date = dateAndTime(solve);
  const typeset = solve.problemText.length <= LONGEST_TYPESET && parse(solve.problemText).ok;
  const opening = typeset ? '' : openingOf(solve.problemText);
  return (
    <View style={styles.place}>
      <SwipeRow
        id={solve.id}
        label={`${problem}, solved ${date}`}
        deleteLabel={`Delete ${problem}`}
        onPress={() => navigation.navigate('Solution', { id: solve.id })}
        onDelete={() => void deleteWithUndo(solve, 'Solve deleted.')}
        style={card}
      >
        <View style={[styles.entry, !stacked && styles.sideBySide]}>
          <Thumbnail solve={solve} typeset={typeset && solve.problemText.length <= LONGEST_IN_THUMBNAIL} />
          <View style={[styles.words, !stacked && styles.beside]}>
            {typeset ? (
              <MathText text={solve.problemText} size={16} />
            ) : opening ? (
              opening.split('\n', 3).map((line, at) => <Prose key={at} text={line} size={15} />)
            ) : (
              <Text numberOfLines={3} style={type.body}>
                {solve.problemText}
              </Text>
            )}
            {note !== '' && (
              <Text numberOfLines={2} style={styles.note}>
                {note}
              </Text>
            )}
            <Text style={type.caption}>{date}</Text>
          </View>
        </View>
      </SwipeRow>
    </View>
  );
});

function Thumbnail({ solve, typeset }: { solve: Solve; typeset: boolean }): ReactElement {
  const uri = useSolveImage(solve.imageName);
  // The square is a picture, and does not grow with the system's text size.
  const { fontScale } = useWindowDimensions();
  return (
    <View aria-hidden {...NO_FOCUS} style={styles.thumbnail}>
      {uri && (
        <Image
          source={{ uri }}
          alt=""
          contentFit="contain"
          cachePolicy="memory"
          recyclingKey={solve.id}
          style={styles.photo}
        />
      )}
      {solve.imageName === null &&
        (typeset ? (
          <MathText text={solve.problemText} size={THUMBNAIL_TEXT / fontScale} color={colors.deep} centered />
        ) : (
          <Icon name="text-long" size={36} color={colors.deep} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { paddingBottom: space.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  entry: { gap: space.md, padding: space.sm, paddingRight: 0 },
  words: { gap: space.xs },
  note: { ...type.caption, color: colors.deep },
  beside: { flex: 1 },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.mist,
    overflow: 'hidden',
  },
  photo: { width: '100%', height: '100%' },
});
