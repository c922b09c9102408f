declare module '*.css';

declare module '*.ttf' {
  const url: string;
  export default url;
}

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_PORT?: string;
  }
}
