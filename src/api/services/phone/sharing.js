import { Share } from 'react-native';

/** The system's share sheet. The link goes inside the message: Android drops a `url`, and iOS's Copy can. */
export const sharing = {
  async share({ title, text, url }) {
    await Share.share({ title, message: `${text}\n${url}` }, { subject: title });
  },
};
