export { fetchTransport as transport } from '@/lib/net/fetch-transport';
