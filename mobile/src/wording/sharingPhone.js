/** `name` is that of the sign-in which shares, if one does. */
export const sharingPhoneWords = (name) =>
  name
    ? {
        title: `Your location comes from "${name}"`,
        detail: 'Only one phone shares, so that one left at home cannot say that you arrived.',
      }
    : {
        title: 'No phone is sharing your location',
        detail: 'The one that did has signed out.',
      };
