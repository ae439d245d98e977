import { LinkNetworkScreen } from '../../screens/LinkNetwork/LinkNetworkScreen.js';

export const networkRoutes = {
  LinkNetwork: { component: LinkNetworkScreen },
};
