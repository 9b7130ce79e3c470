import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import { BlockList, isIP } from 'node:net';
import { brokenRule, malformed } from '@salon/core/refusal';

// Link-local addresses are left out: on a hosted machine they lead to its provider's services.
const local = new BlockList();
local.addSubnet('127.0.0.0', 8);
local.addSubnet('10.0.0.0', 8);
local.addSubnet('172.16.0.0', 12);
local.addSubnet('192.168.0.0', 16);
local.addAddress('::1', 'ipv6');
local.addSubnet('fc00::', 7, 'ipv6');

type Resolver = (host: string) => Promise<LookupAddress[]>;

const systemResolver: Resolver = (host) => lookup(host, { all: true });

/**
 * The address to connect to. Callers use it in place of the name, so that a name cannot pass
 * this check and then lead elsewhere.
 */
export async function localAddressOf(host: string, resolve = systemResolver): Promise<string> {
  const found = await resolve(host).catch((): never => {
    throw brokenRule('reader_host_unknown', `No device named ${host} was found on the network`);
  });
  const usable = found.find(({ address, family }) =>
    local.check(address, family === 6 ? 'ipv6' : 'ipv4'),
  );
  if (usable) return usable.address;
  throw brokenRule(
    'reader_not_local',
    "A reader must be on the salon's own network, at an address such as 192.168.1.20",
  );
}

/** Reads an address as people copy it: bare, with a port, or as a whole URL. */
export function parseEndpoint(typed: string, port: number): { host: string; port: number } {
  if (isIP(typed)) return { host: typed, port };
  // A scheme without a default port keeps whichever port was typed.
  const url = URL.parse(`reader://${typed.replace(/^https?:\/\//i, '')}`);
  if (!url?.hostname) throw malformed("host: Enter the reader's address, such as 192.168.1.20");
  return { host: url.hostname.replace(/^\[|\]$/g, ''), port: Number(url.port) || port };
}
