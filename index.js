import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { deleteSharedFiles, deviceServices } from './src/api/device';

function Root() {
  return <App services={deviceServices} />;
}

AppRegistry.registerComponent(appName, () => Root);

deleteSharedFiles().catch(error => console.warn('Deleting the last shared file failed.', error));
