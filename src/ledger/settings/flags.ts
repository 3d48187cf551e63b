export interface Flags {
  ads_enabled: boolean;
  packet_layout_version: number;
}

const DEFAULT_FLAGS: Flags = { ads_enabled: true, packet_layout_version: 1 };
const PACKET_LAYOUT_VERSIONS = [1];

/** A missing or unknown value gives way to the flag's default. */
export function resolveFlags(values: Readonly<Record<string, unknown>>): Flags {
  return {
    ads_enabled:
      typeof values.ads_enabled === 'boolean' ? values.ads_enabled : DEFAULT_FLAGS.ads_enabled,
    packet_layout_version:
      PACKET_LAYOUT_VERSIONS.find((version) => version === values.packet_layout_version) ??
      DEFAULT_FLAGS.packet_layout_version,
  };
}
