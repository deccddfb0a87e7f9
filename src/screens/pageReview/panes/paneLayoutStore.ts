import { useWindowDimensions } from 'react-native';
import { create } from 'zustand';

const MIN_SIDE_BY_SIDE_WIDTH = 640;
const MIN_IMAGE_FRACTION = 0.2;
const MAX_IMAGE_FRACTION = 0.8;

type Arrangement = 'stacked' | 'sideBySide';

const DEFAULT_IMAGE_FRACTIONS: Record<Arrangement, number> = { stacked: 0.4, sideBySide: 0.45 };

/** The learner's choices, which carry over from page to page. */
const usePaneLayoutStore = create(() => ({
  isToggled: false,
  imageFractions: DEFAULT_IMAGE_FRACTIONS,
}));

export const usePaneArrangement = () => {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const isToggled = usePaneLayoutStore(state => state.isToggled);
  return {
    isSideBySide: isWide !== isToggled,
    /** Side by side on an upright phone, where the text needs a smaller size. */
    hasNarrowPanes: isToggled && !isWide,
    toggleArrangement: () => usePaneLayoutStore.setState({ isToggled: !isToggled }),
  };
};

const getArrangement = (isSideBySide: boolean): Arrangement =>
  isSideBySide ? 'sideBySide' : 'stacked';

export const changeImageFraction = (isSideBySide: boolean, change: number): void =>
  usePaneLayoutStore.setState(({ imageFractions }) => {
    const arrangement = getArrangement(isSideBySide);
    const fraction = Math.min(
      Math.max(imageFractions[arrangement] + change, MIN_IMAGE_FRACTION),
      MAX_IMAGE_FRACTION,
    );
    return { imageFractions: { ...imageFractions, [arrangement]: fraction } };
  });

/** The image's fraction of the space that the two panes have. */
export const useImageFraction = () => {
  const { isSideBySide } = usePaneArrangement();
  const arrangement = getArrangement(isSideBySide);
  const imageFraction = usePaneLayoutStore(state => state.imageFractions[arrangement]);
  const defaultFraction = DEFAULT_IMAGE_FRACTIONS[arrangement];
  const isEnlarged = imageFraction > (defaultFraction + MAX_IMAGE_FRACTION) / 2;
  return {
    imageFraction,
    isEnlarged,
    toggleEnlarged: () =>
      changeImageFraction(
        isSideBySide,
        (isEnlarged ? defaultFraction : MAX_IMAGE_FRACTION) - imageFraction,
      ),
  };
};
