import { Image, StyleSheet, Text, View } from 'react-native';

import { coverColors, fonts } from '../../theme';

interface BookCoverProps {
  title: string;
  /** Chooses the colour, so that a renamed book keeps it. */
  bookId?: string;
  /** A local file; the cover is drawn from the title while there is none. */
  uri?: string | null;
  width?: number;
}

const HEIGHT_TO_WIDTH = 1.39;
/** Literata's mean glyph width, in ems, with a margin for capitals. */
const GLYPH_WIDTH_EM = 0.6;
/** A title that needs smaller type is drawn as its initial. */
const MIN_FONT_SIZE = 7;

const selectBackground = (seed: string): string | undefined => {
  const codeSum = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return coverColors.backgrounds[codeSum % coverColors.backgrounds.length];
};

/** Returns the largest size at which the title's longest word fits one line. */
const fitFontSize = (title: string, lineWidth: number): number => {
  const longestWordLength = Math.max(...title.split(/\s+/).map(word => word.length));
  const fittedSize = lineWidth / (longestWordLength * GLYPH_WIDTH_EM);
  return Math.min(lineWidth / 4.2, fittedSize);
};

export const BookCover = ({ title, bookId = title, uri, width = 62 }: BookCoverProps) => {
  const titleFontSize = fitFontSize(title, width * 0.77);
  const isTitleLegible = titleFontSize >= MIN_FONT_SIZE;
  const fontSize = isTitleLegible ? titleFontSize : width / 2;
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        { width, height: width * HEIGHT_TO_WIDTH, backgroundColor: selectBackground(bookId) },
      ]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={4}
        style={[
          styles.title,
          !isTitleLegible && styles.initial,
          { fontSize, lineHeight: fontSize * 1.25 },
        ]}
      >
        {isTitleLegible ? title : [...title][0]}
      </Text>
      {uri ? (
        <Image source={{ uri }} accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill} />
      ) : null}
      <View style={styles.spine} />
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {
    overflow: 'hidden',
    borderRadius: 5,
    borderTopRightRadius: 10,
    borderBottomRightRadius: 10,
  },
  title: {
    marginTop: '16%',
    marginLeft: '17%',
    marginRight: '4%',
    fontFamily: fonts.readingBold,
    color: coverColors.title,
  },
  initial: { marginTop: '36%', marginLeft: '11%', textAlign: 'center' },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: '7%',
    backgroundColor: coverColors.spine,
  },
});
