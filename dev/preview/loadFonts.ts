const fontUrlsByPath = import.meta.glob<string>('../../src/assets/fonts/*.{otf,ttf}', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Registers each font under its file name, as Android does. */
export const loadFonts = async (): Promise<void> => {
  await Promise.all(
    Object.entries(fontUrlsByPath).map(async ([path, url]) => {
      const family = path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('.'));
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
};
