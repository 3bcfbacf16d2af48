const { CodeGenerator, withMainApplication } = require('expo/config-plugins')

// OkHttp sends a request again when its connection drops, unless the body is one-shot. A stale connection then
// fails instead of being retried, so idle ones are given up well before nginx's 65 s.
const SET_UP = `
    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .connectionPool(okhttp3.ConnectionPool(6, 35, java.util.concurrent.TimeUnit.SECONDS))
        .addInterceptor(okhttp3.Interceptor { chain ->
          val request = chain.request()
          val once = request.body?.let { body ->
            object : okhttp3.RequestBody() {
              override fun contentType() = body.contentType()
              override fun contentLength() = body.contentLength()
              override fun writeTo(sink: okio.BufferedSink) = body.writeTo(sink)
              override fun isOneShot() = true
            }
          }
          chain.proceed(request.newBuilder().method(request.method, once).build())
        })
        .build()
    }
    com.facebook.react.modules.websocket.WebSocketModule.setCustomClientBuilder { builder ->
      builder.followRedirects(false)
    }
`

/** On Android, no mutation is sent twice, and no WebSocket carries the key along a redirect. */
module.exports = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SET_UP,
      tag: 'strict-okhttp',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents
    return mod
  })
