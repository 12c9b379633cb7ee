const CRC32_POLYNOMIAL = 0xedb88320

const CRC32_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    crc = crc & 1 ? CRC32_POLYNOMIAL ^ (crc >>> 1) : crc >>> 1
  }
  return crc
})

/** Returns the checksum that ZIP headers store; fflate does not export its implementation. */
export function computeCrc32(bytes: Uint8Array): number {
  const byteCount = bytes.length
  let crc = -1
  for (let index = 0; index < byteCount; index++) {
    crc = CRC32_TABLE[(crc ^ bytes[index]!) & 0xff]! ^ (crc >>> 8)
  }
  return ~crc >>> 0
}
