// The package ships types, but its `exports` map hides them. This is the part that we use.
declare module 'tesseract-wasm' {
  export interface OCREngine {
    loadModel(model: Uint8Array): void;
    loadImage(image: { data: Uint8ClampedArray; width: number; height: number }): void;
    clearImage(): void;
    setVariable(name: string, value: string): void;
    getTextBoxes(
      unit: 'word'
    ): { text: string; confidence: number; rect: { left: number; right: number } }[];
  }

  export function createOCREngine(options: { wasmBinary: Uint8Array }): Promise<OCREngine>;
}
