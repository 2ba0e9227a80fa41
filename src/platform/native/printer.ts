import TcpSocket from 'react-native-tcp-socket';
import {createTcpPrinter} from '../tcpPrinter';

// The library's types require the connect listener that Node's make optional.
export const printer = createTcpPrinter(options =>
  TcpSocket.createConnection(options, () => {}),
);
