const CONNECTION_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 30_000;

/** Returns a blob store on any server that speaks the S3 protocol. The bucket must be private. */
export function createS3BlobStore({ endpoint, region, bucket, accessKeyId, secretAccessKey }) {
  let client;

  // The SDK is loaded on first use, since most requests touch no blob.
  async function getClient() {
    const { S3 } = await import('@aws-sdk/client-s3');
    client ??= new S3({
      endpoint,
      region,
      credentials: { accessKeyId, secretAccessKey },
      forcePathStyle: true,
      // Several S3-compatible servers reject the SDK's optional checksum headers.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: IDLE_TIMEOUT_MS },
    });
    return client;
  }

  return {
    async put(key, bytes) {
      const s3 = await getClient();
      await s3.putObject({ Bucket: bucket, Key: key, Body: bytes });
    },

    async get(key) {
      const s3 = await getClient();
      try {
        const { Body } = await s3.getObject({ Bucket: bucket, Key: key });
        return Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if (error.name === 'NoSuchKey') return null;
        throw error;
      }
    },

    async remove(key) {
      const s3 = await getClient();
      await s3.deleteObject({ Bucket: bucket, Key: key });
    },

    async list(prefix) {
      const s3 = await getClient();
      const keys = [];
      let page;
      do {
        page = await s3.listObjectsV2({
          Bucket: bucket,
          Prefix: prefix,
          ContinuationToken: page?.NextContinuationToken,
        });
        keys.push(...(page.Contents ?? []).map((object) => object.Key));
      } while (page.IsTruncated);
      return keys;
    },
  };
}
