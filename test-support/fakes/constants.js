// The native half of expo-constants, as in an installed build.
import appConfig from '../../app.config';

export default { executionEnvironment: 'bare', manifest: appConfig };
