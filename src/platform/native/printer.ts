import TcpSocket from 'react-native-tcp-socket';
import {createTcpPrinter} from '../tcpPrinter';

// No `interface: 'wifi'`: on Android it binds the whole process to Wi-Fi, which stops sync over mobile data.
export const printer = createTcpPrinter(options =>
  TcpSocket.createConnection(options, () => {}),
);
