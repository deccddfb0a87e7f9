import { useWindowDimensions } from 'react-native';
import { create } from 'zustand';

const MIN_SIDE_BY_SIDE_WIDTH = 640;
const MIN_IMAGE_SHARE = 0.2;
const MAX_IMAGE_SHARE = 0.8;

type Arrangement = 'stacked' | 'sideBySide';

const DEFAULT_IMAGE_SHARES: Record<Arrangement, number> = { stacked: 0.4, sideBySide: 0.45 };

/** The learner's choices, which carry over from page to page. */
const usePaneLayoutStore = create(() => ({ isToggled: false, imageShares: DEFAULT_IMAGE_SHARES }));

export const usePaneArrangement = () => {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const isToggled = usePaneLayoutStore(state => state.isToggled);
  return {
    isSideBySide: isWide !== isToggled,
    toggleArrangement: () => usePaneLayoutStore.setState({ isToggled: !isToggled }),
  };
};

const getArrangement = (isSideBySide: boolean): Arrangement =>
  isSideBySide ? 'sideBySide' : 'stacked';

export const changeImageShare = (isSideBySide: boolean, change: number): void =>
  usePaneLayoutStore.setState(({ imageShares }) => {
    const arrangement = getArrangement(isSideBySide);
    const share = Math.min(
      Math.max(imageShares[arrangement] + change, MIN_IMAGE_SHARE),
      MAX_IMAGE_SHARE,
    );
    return { imageShares: { ...imageShares, [arrangement]: share } };
  });

/** The image's share of the space that the two panes have. */
export const useImageShare = () => {
  const { isSideBySide } = usePaneArrangement();
  const arrangement = getArrangement(isSideBySide);
  const imageShare = usePaneLayoutStore(state => state.imageShares[arrangement]);
  const defaultShare = DEFAULT_IMAGE_SHARES[arrangement];
  const isEnlarged = imageShare > (defaultShare + MAX_IMAGE_SHARE) / 2;
  return {
    imageShare,
    isEnlarged,
    toggleEnlarged: () =>
      changeImageShare(isSideBySide, (isEnlarged ? defaultShare : MAX_IMAGE_SHARE) - imageShare),
  };
};
