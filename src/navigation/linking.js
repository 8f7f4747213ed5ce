import { APP_SCHEME, invitationAppPath } from '@shared-drawing/protocol';
import { createURL } from 'expo-linking';

// An address holds only text, so a missing id would come back from a reload as the word "null".
const optionalId = (text) => (text === 'null' ? undefined : text);
const parse = { sketchId: optionalId, artworkId: optionalId, pairId: optionalId };

// No path may be one of the server's own, which also serves the browser app.
export const linking = {
  // The second prefix is Expo Go's.
  prefixes: [`${APP_SCHEME}://`, createURL('/')],
  // On a phone, other apps may open an invitation and nothing else. Browsers do not use the filter.
  filter: (url) => url.includes(`/${invitationAppPath('')}`),
  config: {
    // Whatever a link or a reload opens has the tabs under it, as its way back.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Together: 'together', Gallery: 'gallery', Settings: 'settings' } },
      SignIn: { path: 'sign-in', stringify: { next: JSON.stringify }, parse: { next: JSON.parse } },
      Invite: { path: 'invite', parse },
      Join: { path: invitationAppPath(':code?'), parse },
      SketchLibrary: { path: 'sketches', parse },
      SoloCanvas: { path: 'draw', parse },
      SharedCanvas: { path: 'draw/:sessionId', parse },
      ArtworkDetail: 'gallery/:artworkId',
    },
  },
};
