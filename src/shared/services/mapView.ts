export interface MapViewProps {
  styleUrl: string;
}
