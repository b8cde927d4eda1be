# MediaMTX as Homeward's camera gateway: RTSP from the cameras, HLS to staff phones.
logLevel: warn

# The server adds the cameras through this API (MEDIAMTX_API_URL). It must stay on loopback.
api: true
apiAddress: 127.0.0.1:9997

# The server authorizes every playlist and segment request.
authMethod: http
authHTTPAddress: http://127.0.0.1:3000/api/v1/camera-gateway/authorizations
authHTTPExclude:
  - action: api

# The reverse proxy serves this address with TLS (MEDIAMTX_HLS_URL).
hls: true
hlsAddress: 127.0.0.1:8888
hlsVariant: fmp4

# Cameras are pulled, so nothing else listens.
rtsp: false
rtmp: false
webrtc: false
srt: false
