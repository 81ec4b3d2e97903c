r"""The demo video, a 30-second glucose trace over a target band. This command generated it:

ffmpeg -f lavfi -i "color=0x0A3F4A:480x270:rate=15,drawbox=0:80:480:110:0x0D6F7A:fill" \
  -f lavfi -i "color=0xF2C879:480x270:rate=15,format=yuva420p,geq=lum='p(X,Y)':cb='p(X,Y)':\
cr='p(X,Y)':a='255*clip(4-abs(Y-135-32*sin((X+30*T)/47)-16*sin((X+30*T)/29)),0,1)'" \
  -filter_complex overlay -t 30 -c:v libx264 -profile:v main -crf 32 -g 75 -pix_fmt yuv420p \
  -movflags +faststart video.mp4
"""

from pathlib import Path

from config.base_settings import env

VIDEO_FILE = Path(__file__).with_name("video.mp4")
VIDEO_ROUTE = "dev/video.mp4"


def get_demo_video_url() -> str:
    """DEMO_API_URL is this server's address as the phone and the browser preview reach it."""
    return f"{env.str('DEMO_API_URL', default='http://127.0.0.1:8000')}/{VIDEO_ROUTE}"
