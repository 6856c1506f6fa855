export interface StreamSource {
  id: string;
  label: string;
  url: string;
  format: 'mp3' | 'aac' | 'hls';
  bitrateKbps: number | null;
  isDefault: boolean;
}

export interface Station {
  name: string;
  frequency: string;
  university: string;
  timezone: string;
  listingUrl: string;
  supportUrl: string;
  contactAddress: string;
  streams: StreamSource[];
}
