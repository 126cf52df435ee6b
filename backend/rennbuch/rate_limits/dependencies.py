from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_client_address(request: Request) -> str:
    """Returns the client's IPv4 address, or its IPv6 network, since a subscriber holds a whole /64.

    Behind a proxy, uvicorn takes the address from X-Forwarded-For (see FORWARDED_ALLOW_IPS).
    """
    host = request.client.host if request.client else "unknown"
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if not isinstance(address, IPv6Address):
        return host
    return str(
        address.ipv4_mapped or ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )


ClientAddress = Annotated[str, Depends(get_client_address)]
