import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { freePort, isListening, requireProgram, startProgram } from './programs'

const NEW_KEY = { RSA: ['rsa:2048'], ECDSA: ['ec', '-pkeyopt', 'ec_paramgen_curve:P-256'] }
const TEMP_PATHS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((name) => `${name}_temp_path temp;`)

/** As on Unraid with "Use SSL" on: the plain port redirects, and the other relays /graphql, upgrades included. */
const configuration = (ports, apiPort) => `
  daemon off;
  master_process off;
  pid nginx.pid;
  error_log stderr;
  events {}
  http {
    ${TEMP_PATHS.join(' ')}
    log_format keys '$scheme $status $http_x_api_key';
    access_log access.log keys;
    keepalive_requests 3;
    server {
      listen 127.0.0.1:${ports.http};
      return 302 https://$host:${ports.https}$request_uri;
    }
    server {
      listen 127.0.0.1:${ports.https} ssl;
      ssl_certificate certificate.pem;
      ssl_certificate_key key.pem;
      location /graphql {
        proxy_pass http://127.0.0.1:${apiPort};
        proxy_http_version 1.1;
        proxy_set_header Upgrade $http_upgrade;
        proxy_set_header Connection $http_connection;
      }
    }
  }`

/** A real nginx with a self-signed certificate, in front of the API on `apiPort`. */
export async function startNginx(apiPort, keyType) {
  const [program, openssl] = [requireProgram('nginx'), requireProgram('openssl')]
  const folder = mkdtempSync(join(tmpdir(), 'belfry-nginx-'))
  const ports = { http: await freePort(), https: await freePort() }
  const runOpenssl = (...args) => execFileSync(openssl, args, { cwd: folder, encoding: 'utf8', stdio: 'pipe' })
  let running

  const nginx = {
    host: '127.0.0.1',
    ports,
    fingerprint: () =>
      runOpenssl('x509', '-in', 'certificate.pem', '-noout', '-fingerprint', '-sha256').split('=')[1].trim(),
    /** Scheme, status and API key ("-" for none) of each request under the present certificate. */
    requests: () => readFileSync(join(folder, 'access.log'), 'utf8').split('\n').filter(Boolean),
    async changeCertificate() {
      await running?.stop()
      const files = ['-keyout', 'key.pem', '-out', 'certificate.pem']
      runOpenssl('req', '-x509', '-nodes', '-subj', '/CN=Tower.local', '-newkey', ...NEW_KEY[keyType], ...files)
      writeFileSync(join(folder, 'access.log'), '')
      running = await startProgram(program, ['-p', folder, '-e', 'stderr', '-c', 'nginx.conf'], {
        ready: () => isListening(ports.https),
      })
    },
    async stop() {
      await running.stop()
      rmSync(folder, { recursive: true })
    },
  }
  writeFileSync(join(folder, 'nginx.conf'), configuration(ports, apiPort))
  await nginx.changeCertificate()
  return nginx
}
