import { Share } from 'react-native';

export const canShareText = () => true;

// expo-sharing takes files only.
export const shareText = (message) => Share.share({ message });
