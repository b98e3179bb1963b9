import { createNavigationContainerRef } from '@react-navigation/native';

/** For the listeners beside the routes. Screens call `useNavigation`. */
export const navigationRef = createNavigationContainerRef();
